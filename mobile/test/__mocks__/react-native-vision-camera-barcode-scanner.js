export function useBarcodeScannerOutput({onBarcodeScanned}) {
  return {onBarcodeScanned};
}
