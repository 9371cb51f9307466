"""A super agent's invitations to customers to become agents."""
