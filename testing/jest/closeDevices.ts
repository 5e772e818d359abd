import { TestDevice } from '../TestDevice';

afterEach(() => TestDevice.closeAll());
