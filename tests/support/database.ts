import { openMigratedDatabase } from '@/repositories/schema/migrate';
import { openNodeDriver } from '@/services/database/nodeDriver';

export const openTestDatabase = (path?: string) => openMigratedDatabase(openNodeDriver(path));
