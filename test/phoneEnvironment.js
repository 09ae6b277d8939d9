const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** jest-expo replaces `fetch` with a stub that sends nothing, so Node's own is kept for the stand-in. */
module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  constructor(...parameters) {
    super(...parameters);
    this.global.nodeGlobals = {
      fetch,
      FormData,
      URL,
      URLSearchParams,
      TextDecoder,
      ReadableStream,
      structuredClone,
    };
  }
};
