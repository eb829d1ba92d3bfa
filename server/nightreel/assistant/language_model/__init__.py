"""An `AssistantService` that adds the operator's own language model to the built-in engine."""
