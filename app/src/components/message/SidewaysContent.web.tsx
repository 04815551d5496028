export { Fragment as SidewaysContent } from 'react';
