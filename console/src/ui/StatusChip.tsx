import CheckCircleOutlined from '@mui/icons-material/CheckCircleOutlined';
import InfoOutlined from '@mui/icons-material/InfoOutlined';
import ReportOutlined from '@mui/icons-material/ReportOutlined';
import Schedule from '@mui/icons-material/Schedule';
import { alpha, Chip } from '@mui/material';

const ICONS = { success: CheckCircleOutlined, info: InfoOutlined, warning: Schedule, error: ReportOutlined };

export interface Status {
  label: string;
  severity: keyof typeof ICONS;
}

export function StatusChip({ label, severity }: Status) {
  const Icon = ICONS[severity];
  return (
    <Chip
      label={label}
      color={severity}
      variant="outlined"
      icon={<Icon fontSize="small" />}
      sx={({ palette }) => ({
        fontWeight: 600,
        bgcolor: alpha(palette[severity].main, 0.08),
        borderColor: alpha(palette[severity].main, 0.3),
      })}
    />
  );
}
