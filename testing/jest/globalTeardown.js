module.exports = () => globalThis.stopApiServer();
