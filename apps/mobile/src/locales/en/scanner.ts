export const scanner = {
  unknownBarcode: "That isn’t a Kaadi card barcode",
  multipleBarcodes: "Hold one card in the frame",
  torchOn: "Turn on the torch",
  torchOff: "Turn off the torch",
  permissionRequestable: "Kaadi uses the camera only to read the barcode on a card.",
  permissionBlocked: "Kaadi isn’t allowed to use the camera. Allow it, or type the serial number.",
  requestPermission: "Turn on the camera",
  startFailed: "The camera didn’t start. Restart it, or type the serial number.",
  restart: "Restart the camera",
  scan: "Scan the barcode",
  type: "Type the serial number",
} as const;
