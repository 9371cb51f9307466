"""Recipients that a user has paid before."""
