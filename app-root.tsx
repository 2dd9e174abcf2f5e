import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';
import { ServicesContext } from '~/hooks/use-services';
import type { Services } from '~/modules/services';
import './theme/global.css';

const routes = require.context('./app');

/** The whole app, with the services of an entry point. */
export function AppRoot({ services }: { services: Services }): ReactNode {
    return (
        <ServicesContext value={services}>
            <ExpoRoot context={routes} />
        </ServicesContext>
    );
}
