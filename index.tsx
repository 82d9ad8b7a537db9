import { registerRootComponent } from 'expo';
import { createExpoPlatform } from './src/platform/expo';
import { App } from './src/ui/App';

const platform = createExpoPlatform();

registerRootComponent(() => <App platform={platform} />);
