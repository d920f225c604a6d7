import { useState } from 'react';
import type { EndpointControls } from '../../fakes/createFakeEndpoint';
import type { FakeServices } from '../../fakes/createFakeServices';
import { Checkbox, PanelSection } from './controls';

interface FailureCheckboxProps {
  label: string;
  endpoint: EndpointControls<unknown>;
}

function FailureCheckbox({ label, endpoint }: FailureCheckboxProps) {
  const [isFailing, setIsFailing] = useState(endpoint.getFailure() !== null);

  function changeFailure(isChecked: boolean) {
    setIsFailing(isChecked);
    endpoint.setFailure(isChecked ? 'server' : null);
  }

  return (
    <Checkbox label={label} isChecked={isFailing} onChange={changeFailure} />
  );
}

export function FailureSection({ services }: { services: FakeServices }) {
  return (
    <PanelSection title="Fail a service">
      <FailureCheckbox label="Forecast" endpoint={services.forecastSource} />
      <FailureCheckbox label="Routing" endpoint={services.router} />
      <FailureCheckbox label="Place search" endpoint={services.geocoder} />
      <FailureCheckbox label="Official alerts" endpoint={services.alertFeed} />
      {services.radarSources.map(source => (
        <FailureCheckbox
          key={source.id}
          label={`${source.name} radar`}
          endpoint={source}
        />
      ))}
      <FailureCheckbox label="App store" endpoint={services.billing} />
    </PanelSection>
  );
}
