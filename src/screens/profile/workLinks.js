/** The screen that each role works from, and the one where a user without the role can get it. */
export const WORK_LINKS = [
  {
    role: 'merchant',
    icon: 'storefront-outline',
    routeName: 'MyPoints',
    signUpRouteName: 'MyPoints',
  },
  {
    role: 'pointAdmin',
    icon: 'badge-account-horizontal-outline',
    routeName: 'IdentificationPoints',
    signUpRouteName: 'AdminRequest',
  },
  { role: 'cardIssuer', icon: 'credit-card-plus-outline', routeName: 'IssueCards' },
];
