"""Makes, imports and audits the clips in assets/voice."""
