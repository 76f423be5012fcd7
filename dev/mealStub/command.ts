import { createMealStubServer } from './stubServer';

const port = Number(process.argv[2] ?? 3001);

createMealStubServer().listen(port, () => console.log(`The meal stub server is listening on port ${port}`));
