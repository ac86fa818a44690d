// Ace depends on Puppeteer. The conformance tests pass it the system Chromium.
module.exports = { skipDownload: true };
