// The phone's gesture and keyboard providers would double the web app's weight.
export { Fragment as PlatformRoot } from 'react';
