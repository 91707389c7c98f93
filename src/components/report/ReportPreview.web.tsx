export function ReportPreview({ html }: { html: string }) {
  return (
    <iframe title="Report preview" sandbox="" srcDoc={html} style={{ flex: 1, minHeight: 0, border: 0 }} />
  );
}
