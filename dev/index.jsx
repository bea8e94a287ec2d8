import { createRoot } from 'react-dom/client';
import { App } from '../App';
import { SimulatorPanel } from './preview/SimulatorPanel';
import { startPreview } from './preview/startPreview';

startPreview().then(({ services, simulator }) => {
  // End-to-end tests control the stand-ins through this global.
  window.simulator = simulator;
  createRoot(document.getElementById('root')).render(
    <App services={services} />,
  );
  createRoot(document.getElementById('simulator')).render(
    <SimulatorPanel simulator={simulator} />,
  );
});
