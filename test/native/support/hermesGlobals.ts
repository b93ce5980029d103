// Import this first: it removes the Node globals that Hermes lacks, so that the polyfills install.
Reflect.deleteProperty(globalThis, 'crypto');
Reflect.deleteProperty(Intl, 'PluralRules');

// Without it, react-native-get-random-values assumes a remote debugger and uses Math.random.
Object.assign(globalThis, {nativeCallSyncHook() {}});
