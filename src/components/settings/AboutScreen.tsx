import Constants from 'expo-constants';
import { View } from 'react-native';

import { Panel, Screen, Text } from '@/components';
import { DISCLAIMER } from '@/src/libs/report';

import { PRIVACY_POLICY } from './privacyPolicy';

export function AboutScreen() {
  return (
    <Screen>
      <View>
        <Text role="heading" variant="title">
          Seismic Data Viewer
        </Text>
        <Text variant="monoSmall" color="inkMuted">{`Version ${Constants.expoConfig?.version}`}</Text>
      </View>
      <Text>Opens SEG-Y files, reads their headers, checks their geometry and draws their traces.</Text>
      <Panel padded label="Disclaimer">
        <Text>{DISCLAIMER}</Text>
      </Panel>
      <Panel padded label="Privacy policy">
        {PRIVACY_POLICY.map(({ title, text }) => (
          <View key={title}>
            <Text role="heading" variant="strong">
              {title}
            </Text>
            <Text>{text}</Text>
          </View>
        ))}
      </Panel>
    </Screen>
  );
}
