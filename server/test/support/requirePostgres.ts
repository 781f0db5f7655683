import { createTestDatabase } from './database';

// Runs before the suite, so that a missing server is one line and not a failure of every test.
createTestDatabase().then(
  (database) => database.drop(),
  (error) => {
    console.error(error.message);
    process.exit(1);
  }
);
