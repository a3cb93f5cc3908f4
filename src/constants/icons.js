export const WALLET_ICONS = {
  phone: 'cellphone',
  business: 'storefront-outline',
  card: 'contactless-payment',
};

export const CATEGORY_ICONS = {
  store: 'storefront-outline',
  school: 'school-outline',
  hospital: 'hospital-box-outline',
  transport: 'bus',
  public: 'town-hall',
};
