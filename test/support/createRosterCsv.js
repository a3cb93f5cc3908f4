const FAMILY_NAMES = ['Nguyễn', 'Trần', 'Lê', 'Phạm', 'Hoàng', 'Vũ', 'Đặng'];
const MIDDLE_NAMES = ['Văn', 'Thị', 'Minh', 'Ngọc', 'Đức'];
const GIVEN_NAMES = ['An', 'Bình', 'Châu', 'Dũng', 'Giang', 'Hà', 'Khánh', 'Linh', 'Nam'];

/** Returns a roster of `rowCount` people. Codes and numbers count up from `firstNumber`. */
export function createRosterCsv(rowCount, firstNumber = 0) {
  const rows = Array.from({ length: rowCount }, (_, index) => {
    const digits = String(firstNumber + index).padStart(7, '0');
    const nameParts = [FAMILY_NAMES, MIDDLE_NAMES, GIVEN_NAMES].map(
      (names) => names[index % names.length],
    );
    return `TV${digits},${nameParts.join(' ')},097${digits}`;
  });
  return ['Mã thành viên,Họ và tên,Số điện thoại', ...rows].join('\n');
}
