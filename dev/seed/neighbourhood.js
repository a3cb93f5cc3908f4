// A few streets of Hanoi's Old Quarter. The people and businesses are invented.

export const USER_LOCATION = { lat: 21.0328, lng: 105.8515 };

export const TEST_LOGINS = {
  payer: { roleName: 'Payer and card holder', fullName: 'Nguyễn Văn An', phone: '+84900000001' },
  merchant: { roleName: 'Merchant', fullName: 'Trần Thị Bình', phone: '+84900000002' },
  admin: { roleName: 'Point administrator', fullName: 'Lê Minh Châu', phone: '+84900000003' },
  issuer: { roleName: 'Card issuer', fullName: 'Phạm Quốc Dũng', phone: '+84900000004' },
  friend: { roleName: 'Second payer', fullName: 'Hoàng Thu Hà', phone: '+84900000005' },
  newcomer: { roleName: 'New user, no wallet', fullName: 'Vũ Gia Khánh', phone: '+84900000006' },
};

/** The owners of the points that the merchant's test login does not own. */
export const OTHER_MERCHANTS = {
  grocer: { fullName: 'Đỗ Thị Lan', phone: '+84900000011' },
  pharmacist: { fullName: 'Bùi Đức Mạnh', phone: '+84900000012' },
  cashier: { fullName: 'Ngô Thanh Nga', phone: '+84900000013' },
};

// prettier-ignore
export const PAYMENT_POINTS = {
  cafe: { owner: 'merchant', category: 'store', name: 'Cà phê Góc Phố', address: '12 Hàng Bạc, Hoàn Kiếm', lat: 21.0341, lng: 105.8525 },
  bakery: { owner: 'merchant', category: 'store', name: 'Bánh mì Cô Bình', address: '38 Đinh Liệt, Hoàn Kiếm', lat: 21.0324, lng: 105.8527 },
  noodleShop: { owner: 'grocer', category: 'store', name: 'Phở Bà Lan', address: '27 Bát Đàn, Hoàn Kiếm', lat: 21.0336, lng: 105.8468 },
  grocery: { owner: 'grocer', category: 'store', name: 'Tạp hoá Hàng Buồm', address: '64 Hàng Buồm, Hoàn Kiếm', lat: 21.0361, lng: 105.8511 },
  bookshop: { owner: 'grocer', category: 'store', name: 'Nhà sách Bờ Hồ', address: '9 Đinh Lễ, Hoàn Kiếm', lat: 21.0257, lng: 105.8541 },
  pharmacy: { owner: 'pharmacist', category: 'hospital', name: 'Nhà thuốc số 5', address: '5 Phủ Doãn, Hoàn Kiếm', lat: 21.0299, lng: 105.8476 },
  clinic: { owner: 'pharmacist', category: 'hospital', name: 'Phòng khám Tràng Thi', address: '31 Tràng Thi, Hoàn Kiếm', lat: 21.0268, lng: 105.8473 },
  busStop: { owner: 'cashier', category: 'transport', name: 'Bến xe buýt Trần Nhật Duật', address: '3 Trần Nhật Duật, Hoàn Kiếm', lat: 21.0372, lng: 105.8537 },
  carPark: { owner: 'cashier', category: 'transport', name: 'Bãi xe Hàng Tre', address: '20 Hàng Tre, Hoàn Kiếm', lat: 21.0321, lng: 105.8556 },
  canteen: { owner: 'cashier', category: 'school', name: 'Căng tin Trường Hồ Gươm', address: '14 Nhà Chung, Hoàn Kiếm', lat: 21.0279, lng: 105.8502 },
  wardOffice: { owner: 'cashier', category: 'public', name: 'Bộ phận một cửa Hàng Mã', address: '45 Hàng Mã, Hoàn Kiếm', lat: 21.0368, lng: 105.8481 },
};
