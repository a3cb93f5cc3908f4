import { ChangePinScreen } from './ChangePinScreen.js';
import { DeleteAccountScreen } from './DeleteAccountScreen.js';
import { DevicesScreen } from './DevicesScreen.js';
import { EditNameScreen } from './EditNameScreen.js';
import { FeesAndLimitsScreen } from './FeesAndLimitsScreen.js';
import { FreezeWalletsScreen } from './FreezeWalletsScreen.js';
import { PrivacyScreen } from './PrivacyScreen.js';
import { ProfileScreen } from './ProfileScreen.js';
import { ResetPinScreen } from './ResetPinScreen.js';

export const profileRoutes = [
  { name: 'Profile', component: ProfileScreen },
  { name: 'EditName', component: EditNameScreen },
  { name: 'ChangePin', component: ChangePinScreen },
  { name: 'ResetPin', component: ResetPinScreen },
  { name: 'Devices', component: DevicesScreen },
  { name: 'FreezeWallets', component: FreezeWalletsScreen },
  { name: 'FeesAndLimits', component: FeesAndLimitsScreen },
  { name: 'Privacy', component: PrivacyScreen },
  { name: 'DeleteAccount', component: DeleteAccountScreen },
];
