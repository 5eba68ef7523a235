"""Team chat history."""
