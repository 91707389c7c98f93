import { WebView } from 'react-native-webview';

export function ReportPreview({ html }: { html: string }) {
  return (
    <WebView
      accessibilityLabel="Report preview"
      source={{ html }}
      javaScriptEnabled={false}
      // As printed. Android would scale the text by the system's font size, and clip the text header.
      textZoom={100}
      dataDetectorTypes={['none']}
      // An address outside this list would be opened in the system's browser. Inside it, it is refused below.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
    />
  );
}
