import HubScreen from './hub/HubScreen';
import { restrictScreens } from './kit/restrictScreens';

export const manageScreens = restrictScreens('owner', { Manage: HubScreen });
