import common from './common.json';
import duty from './duty.json';
import guide from './guide.json';

export default [common, duty, guide];
