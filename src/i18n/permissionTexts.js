/** What iOS shows when it asks for each permission. Android uses its own words. */
export const PERMISSION_TEXTS = {
  en: {
    NFCReaderUsageDescription: 'Tích reads your card when you hold it to the phone.',
    NSCameraUsageDescription:
      'Tích uses the camera to scan QR codes and, if you enrol, to check your face or hand.',
    NSFaceIDUsageDescription: 'Tích uses Face ID to confirm your payments and check-ins.',
    NSLocationWhenInUseUsageDescription:
      'Tích uses your location to find points nearby, and to mark a point that you create.',
    NSPhotoLibraryAddUsageDescription: 'Tích saves the receipts and QR codes that you choose.',
    NSPhotoLibraryUsageDescription: 'Tích reads a QR code from the photo that you choose.',
  },
  vi: {
    NFCReaderUsageDescription: 'Tích đọc thẻ khi bạn chạm thẻ vào điện thoại.',
    NSCameraUsageDescription:
      'Tích dùng máy ảnh để quét mã QR và kiểm tra khuôn mặt hoặc bàn tay nếu bạn đăng ký.',
    NSFaceIDUsageDescription: 'Tích dùng Face ID để xác nhận thanh toán và định danh.',
    NSLocationWhenInUseUsageDescription:
      'Tích dùng vị trí để tìm các điểm gần bạn và đánh dấu điểm do bạn tạo.',
    NSPhotoLibraryAddUsageDescription: 'Tích lưu biên lai và mã QR mà bạn chọn.',
    NSPhotoLibraryUsageDescription: 'Tích đọc mã QR từ ảnh mà bạn chọn.',
  },
};
