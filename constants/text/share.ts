export const shareText = {
  title: 'Share Daymark',
  heading: 'Scan to get Daymark',
  message: 'The code opens Daymark’s store page. It holds none of your places or records.',
  imageLabel: 'QR code for Daymark’s store page',
  share: 'Share',
  fileName: 'daymark-qr-code.png',
  shareFailed: 'The code could not be shared. Please try again.',
};
