import { authRoutes } from '../auth/authRoutes.js';
import { entitlementRoutes } from '../billing/entitlementRoutes.js';
import { folderItemRoutes } from '../folders/folderItemRoutes.js';
import { folderRoutes } from '../folders/folderRoutes.js';
import { membershipRoutes } from '../folders/membershipRoutes.js';
import { itemRoutes } from '../items/itemRoutes.js';
import { thumbnailRoutes } from '../media/thumbnailRoutes.js';
import { profileRoutes } from '../profiles/profileRoutes.js';
import { questionRoutes } from '../questions/questionRoutes.js';
import { searchRoutes } from '../search/searchRoutes.js';
import { usageRoutes } from '../usage/usageRoutes.js';
import { healthRoutes } from './healthRoutes.js';
import type { Route } from './route.js';

export const routes: Route[] = [
  ...healthRoutes,
  ...authRoutes,
  ...profileRoutes,
  ...itemRoutes,
  ...thumbnailRoutes,
  ...searchRoutes,
  ...folderRoutes,
  ...folderItemRoutes,
  ...membershipRoutes,
  ...questionRoutes,
  ...usageRoutes,
  ...entitlementRoutes,
];
