declare module 'zxing-wasm/reader/zxing_reader.wasm' {
  const assetUrl: string;
  export default assetUrl;
}
