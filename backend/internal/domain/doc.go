// Package domain holds the pure rules and the error codes. It does no I/O and takes the time as a parameter.
package domain
