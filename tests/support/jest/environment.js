const { TestEnvironment } = require('jest-expo/src/preset/nativeEnvironment');

/** Keeps a reference to Node's `fetch`, which Expo replaces with one that needs a native module. */
module.exports = class NodeFetchEnvironment extends TestEnvironment {
  constructor(config, context) {
    super(config, context);
    this.global.nodeFetch = fetch;
  }
};
