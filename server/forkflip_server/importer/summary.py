"""The counts and credits that an import collects."""

from collections import Counter
from dataclasses import dataclass, field

from forkflip_server.importer.records import Attribution, SkippedRecord, SkipReason, SourceRecord

MAX_REPORTED_INVALID_RECORDS = 100


@dataclass
class ImportSummary:
    dataset_name: str
    attributions: list[Attribution] = field(default_factory=list)
    imported_count: int = 0
    # Imported records that describe the same venue as another record, of this dataset or another.
    merged_count: int = 0
    replaced_count: int = 0
    skipped_counts: Counter[SkipReason] = field(default_factory=Counter)
    invalid_record_messages: list[str] = field(default_factory=list)

    def add_imported_record(self, record: SourceRecord) -> None:
        self.imported_count += 1
        self.attributions += [
            attribution for attribution in record.attributions if attribution not in self.attributions
        ]

    def add_skipped_record(self, record: SkippedRecord) -> None:
        self.skipped_counts[record.reason] += record.record_count
        if record.message and len(self.invalid_record_messages) < MAX_REPORTED_INVALID_RECORDS:
            self.invalid_record_messages.append(record.message)

    def format_counts(self) -> str:
        lines = [
            f"Imported: {self.imported_count:,}",
            f"  merged with another record of the same venue: {self.merged_count:,}",
            self.format_skipped_records(),
        ]
        if self.replaced_count:
            lines.append(f"Replaced: {self.replaced_count:,}")
        return "\n".join(lines)

    def format_skipped_records(self) -> str:
        lines = [f"Skipped: {self.skipped_counts.total():,}"]
        lines += [
            f"  {reason}: {self.skipped_counts[reason]:,}" for reason in SkipReason if self.skipped_counts[reason]
        ]
        # INVALID is the last reason, so these lines follow its count.
        lines += [f"    {message}" for message in self.invalid_record_messages]
        if unreported_count := self.skipped_counts[SkipReason.INVALID] - len(self.invalid_record_messages):
            lines.append(f"    and {unreported_count:,} more")
        return "\n".join(lines)
