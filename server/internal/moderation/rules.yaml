groups:
  - name: self_harm
    verdict: safety_concern
    patterns:
      - want+ to die
  - name: violent
    verdict: content_rejected
    patterns:
      - bloody|stab+
