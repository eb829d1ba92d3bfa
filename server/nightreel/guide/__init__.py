"""The film guide: model-written notes on what each title is like."""
