// This file is required for Expo/React Native SQLite migrations - https://orm.drizzle.team/quick-sqlite/expo

import journal from './meta/_journal.json';
import m0000 from './0000_initial.sql';

  export default {
    journal,
    migrations: {
      m0000
    }
  }
  // 03ac10a9481dfafe500544f1d555317b59dc17ee  -
