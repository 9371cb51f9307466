"""What the production entry points add to the application factory."""
