pages:
  recall:
    scene: { pose: think, mood: frustrated }
    simple: |
      In gym, {hero} had squeezed pretend lemons.
      {they} made fists now, and kept them shut.
      That just felt tighter.
      + There was a second half to it.
    rich: |
      The gym teacher had once taught {hero}’s class a trick with pretend lemons.
      It was for times when your body felt like one big knot.
      + Everyone had made sour faces, and it had mostly been funny.
      {hero} made two quick fists now, and simply kept them that way.
      The tight feeling only crept up to {their} elbows.
      + There had been a second half to the trick, and it was the half that mattered.
  steps:
    scene: { pose: hold, mood: calm }
    simple: |
      {hero} squeezed two pretend lemons for five counts.
      Three times, {they} squeezed and let go.
      + Drip, drip went the juice.
      Some of the {feeling} dripped out, too.
    rich: |
      {hero} closed each hand around a lemon that was not there.
      {they} squeezed while {they} counted to five, and put the {feeling} into it.
      Then {they} let go, and felt {their} fingers come loose one by one.
      + They were warm and heavy, like hands just out of a bath.
      [young] {they} squeezed two more times, until the lemons were flat as socks.
      [else] {they} did two more rounds, down low and out of sight, until there was only peel.
      + Each time, the letting go reached farther up {their} arms.
      Not all of the sour was gone, but {their} hands were {theirs} again.
  again:
    scene: { room: kitchen, pose: hold, mood: happy }
    simple: |
      Days later, {hero}’s zipper got stuck.
      {they} squeezed two lemons and let go.
      Loose hands got it on the first try.
      + Zip!
    rich: |
      One morning that week, {hero}’s coat zipper jammed halfway up.
      The harder {they} yanked, the harder it bit.
      + It was getting late, and it was getting very warm in there.
      {they} stopped, squeezed two lemons for five and dropped them.
      With loose fingers, {they} could feel the bit of cloth caught in the teeth.
      + It only needed to go backward a little.
      One small tug, and the zipper ran right up to {their} chin.
report:
  summaries:
    - "{hero} practiced squeeze and let go: making fists as if squeezing lemons, counting to five and then letting the hands turn loose, three times over."
    - "The skill was squeeze and let go. Tightening the hands on purpose and then releasing them helps the rest of the body loosen too."
  questions:
    - "How do your hands feel right after you let the lemons go?"
    - "Which part of you gets tight first when you are upset?"
  tips:
    - "Make pretend lemonade together: squeeze for five, then rest for ten. The squeeze should be firm and never hurt."
    - "Leave a pair of rolled socks where {hero} does homework or gets ready, for three slow squeezes when things get tense."
