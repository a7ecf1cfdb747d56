"""One module of rules per error class. Within a module, the earlier rule takes precedence."""
