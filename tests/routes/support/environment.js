// What a phone does outside the app's JavaScript (SQLite, the web view, the backend) runs outside Jest's sandbox too.
const NativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const tsx = require('tsx/cjs/api');

module.exports = class extends NativeEnvironment {
  constructor(...args) {
    super(...args);
    this.global.outside = tsx.require('./outside.ts', __filename);
  }
};
