// An invented class. The pupils who have a number register in the seed; the others need a card.
export const PUPILS = [
  ['Trần Bảo Anh', '0900000101'],
  ['Đặng Gia Bảo', '0900000102'],
  ['Phan Linh Chi', '0900000103'],
  ['Lê Hoàng Mỹ Duyên', '0900000104'],
  ['Đỗ Đức Đạt', '0900000105'],
  ['Vũ Hương Giang', '0900000106'],
  ['Bùi Minh Hiếu', '0900000107'],
  ['Ngô Khánh Linh', '0900000108'],
  ['Dương Tuấn Minh', '0900000109'],
  ['Lý Bích Ngọc', '0900000110'],
  ['Hồ Thanh Phong', '0900000111'],
  ['Mai Phương Thảo', '0900000112'],
  ["H'Hen Ayun"],
  ['Tạ Quang Huy'],
  ['Đinh Hải Nam'],
  ['Trịnh Thu Trang'],
  ['Cao Anh Tú'],
  ['Lương Hải Yến'],
].map(([fullName, phone], index) => ({
  fullName,
  phone,
  memberCode: `HS${String(index + 1).padStart(3, '0')}`,
}));

/** The class as a school's spreadsheet lists it. */
export const CLASS_ROSTER_CSV = [
  'DANH SÁCH HỌC SINH LỚP 10A1',
  'STT,Mã HS,Họ và tên,Số điện thoại',
  ...PUPILS.map(({ memberCode, fullName, phone }, index) =>
    [index + 1, memberCode, fullName, phone].join(','),
  ),
].join('\n');
