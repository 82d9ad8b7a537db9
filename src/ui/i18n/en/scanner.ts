export const scanner = {
  scan: 'Scan',
  title: 'Scan a barcode',
  scanProducts: 'Scan products',
  viewfinder: 'Camera view',
  aimHint: 'Point the camera at a barcode',
  torchOn: 'Turn torch on',
  torchOff: 'Turn torch off',
  typeCode: 'Type the code',
  submitCode: 'Use this code',
  useCamera: 'Use the camera',
  denied:
    'This app is not allowed to use the camera. Enter the code by hand, or allow the camera in your phone’s settings.',
  unavailable: 'No camera is available. Enter the code by hand.',
  openSettings: 'Open settings',
  unknownTitle: 'Unknown barcode',
  unknownMessage: 'No product has the barcode {{barcode}}.',
  createProduct: 'Create product with this barcode',
  archivedTitle: '{{name}} is archived',
  archivedMessage: 'Unarchive this product to use it again.',
  noLines:
    'Scanned products appear here. To add one more of the same, move it out of view and scan it again.',
  lastScan: '{{quantity}} × {{name}}',
} as const;
