import common from './common.json';
import duty from './duty.json';
import guide from './guide.json';
import manage from './manage.json';

export default [common, duty, guide, manage];
