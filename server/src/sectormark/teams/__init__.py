"""Teams, memberships and incidents."""
