import { registerRootComponent } from 'expo';
import { App } from '../src/ui/App';
import { createBrowserPlatform } from './platform';

const platform = createBrowserPlatform();

registerRootComponent(() => <App platform={platform} />);
