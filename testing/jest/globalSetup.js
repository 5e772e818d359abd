const { startApiServer } = require('../apiServer');

module.exports = async () => {
  globalThis.stopApiServer = await startApiServer();
};
