// Jest gives Node's Buffer beside Expo's UTF-8-only TextDecoder, a pair that no phone has.
// @exodus/bytes takes Buffer to mean Node, and then asks that decoder for UTF-16.
globalThis.TextDecoder = require('node:util').TextDecoder;
