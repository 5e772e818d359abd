export { startApiServer as default } from '@testing/apiServer';
