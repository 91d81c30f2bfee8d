button,
.button {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 44px;
  padding: 0 16px;
  border: 0;
  border-radius: 14px;
  background: var(--fill);
  color: var(--text);
  font: inherit;
  font-size: 15px;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
  transition:
    transform 150ms,
    opacity 150ms;
}
button:hover,
.button:hover {
  opacity: 0.85;
}
button:active,
.button:active {
  transform: scale(0.95);
}
button:disabled {
  opacity: 0.4;
  cursor: default;
  transform: none;
}
:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}
.primary {
  background: var(--accent);
  color: var(--on-accent);
}
.danger {
  background: var(--danger-wash);
  color: var(--danger);
}
.round {
  width: 44px;
  padding: 0;
  border-radius: 50%;
}
.buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

/* The track is 31 high inside a 44-high target. */
.switch {
  justify-content: flex-start;
  width: 51px;
  padding: 0;
  border-block: 6.5px solid transparent;
  border-radius: 15.5px / 22px;
  background: var(--hairline) padding-box;
}
.switch::after {
  content: '';
  width: 27px;
  height: 27px;
  border-radius: 50%;
  background: #fff;
  box-shadow: 0 1px 3px rgb(0 0 0 / 30%);
  translate: 2px;
  transition: translate 150ms;
}
.switch[aria-checked='true'] {
  background-color: var(--accent);
}
.switch[aria-checked='true']::after {
  translate: 22px;
}

.badge {
  display: grid;
  flex: none;
  place-items: center;
  width: 30px;
  height: 30px;
  border-radius: 8px;
  color: #fff;
  --icon-size: 18px;
}
.orange {
  background: #ea580c;
}
.blue {
  background: #0a7aff;
}
.green {
  background: #28a348;
}
.grey {
  background: #8e8e93;
}

@media (prefers-reduced-motion: reduce) {
  *,
  ::after {
    transition: none !important;
    transform: none !important;
  }
}
