// The native HTTP stacks have two defaults that JavaScript cannot turn off. Both cache responses on disk, unencrypted,
// which would include project keys. OkHttp also resends a request after a dropped connection, which would repeat a write.
const { withAppDelegate, withMainApplication } = require('expo/config-plugins');

// createClientBuilder() without a context has no cache, and OkHttp never resends a one-shot body.
const ANDROID_CODE = `
    com.facebook.react.modules.network.OkHttpClientProvider.setOkHttpClientFactory {
      com.facebook.react.modules.network.OkHttpClientProvider.createClientBuilder()
        .addInterceptor(okhttp3.Interceptor { chain ->
          val request = chain.request()
          val oneShotBody = request.body?.let { body ->
            object : okhttp3.RequestBody() {
              override fun contentType() = body.contentType()
              override fun contentLength() = body.contentLength()
              override fun isOneShot() = true
              override fun writeTo(sink: okio.BufferedSink) = body.writeTo(sink)
            }
          }
          chain.proceed(request.newBuilder().method(request.method, oneShotBody).build())
        })
        .build()
    }`;

const IOS_CODE = `
    URLCache.shared = URLCache(memoryCapacity: 0, diskCapacity: 0)`;

/** Returns a mod that inserts `code` after the first match of `anchor`, once. */
function createInsertionMod(anchor, code) {
  return (config) => {
    const { contents, path } = config.modResults;
    if (!anchor.test(contents)) throw new Error(`${path} has no match for ${anchor}`);
    if (!contents.includes(code)) config.modResults.contents = contents.replace(anchor, (match) => match + code);
    return config;
  };
}

module.exports = function withHttpPolicy(config) {
  const androidConfig = withMainApplication(config, createInsertionMod(/super\.onCreate\(\)/, ANDROID_CODE));
  return withAppDelegate(androidConfig, createInsertionMod(/didFinishLaunchingWithOptions[^{]*\{/, IOS_CODE));
};
