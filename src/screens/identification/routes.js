import { AdminRequestScreen } from './AdminRequestScreen.js';
import { CheckInPosterScreen } from './CheckInPosterScreen.js';
import { CheckInResultScreen } from './CheckInResultScreen.js';
import { ConfirmCheckInScreen } from './ConfirmCheckInScreen.js';
import { IdentificationPointFormScreen } from './IdentificationPointFormScreen.js';
import { IdentificationPointScreen } from './IdentificationPointScreen.js';
import { IdentificationPointsScreen } from './IdentificationPointsScreen.js';
import { ImportRosterScreen } from './ImportRosterScreen.js';
import { MemberFormScreen } from './MemberFormScreen.js';
import { MemberScreen } from './MemberScreen.js';
import { MyCheckInsScreen } from './MyCheckInsScreen.js';
import { PointAdminsScreen } from './PointAdminsScreen.js';
import { withAdminAccess } from './withAdminAccess.js';

export const identificationRoutes = [
  { name: 'ConfirmCheckIn', component: ConfirmCheckInScreen },
  { name: 'CheckInResult', component: CheckInResultScreen, options: { animation: 'fade' } },
  { name: 'MyCheckIns', component: MyCheckInsScreen },
  { name: 'AdminRequest', component: AdminRequestScreen },
  { name: 'IdentificationPoints', component: withAdminAccess(IdentificationPointsScreen) },
  { name: 'IdentificationPoint', component: withAdminAccess(IdentificationPointScreen) },
  { name: 'IdentificationPointForm', component: withAdminAccess(IdentificationPointFormScreen) },
  { name: 'PointAdmins', component: withAdminAccess(PointAdminsScreen) },
  { name: 'CheckInPoster', component: withAdminAccess(CheckInPosterScreen) },
  { name: 'Member', component: withAdminAccess(MemberScreen) },
  { name: 'MemberForm', component: withAdminAccess(MemberFormScreen) },
  { name: 'ImportRoster', component: withAdminAccess(ImportRosterScreen) },
];
