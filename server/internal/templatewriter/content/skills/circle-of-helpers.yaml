pages:
  recall:
    scene: { pose: think, mood: sad }
    simple: |
      {hero} felt all alone with it.
      {they} tried to count {their} people.
      “No one,” said the {feeling}, too fast.
      + But the {feeling} was bad at counting.
    rich: |
      On the first day of school, {hero}’s class had once traced their hands on paper.
      Each finger got the name of a person they could go to.
      + The hands had hung in the hallway until they curled.
      {they} tried to call up those names now, all at once.
      “There’s no one,” said the {feeling}, before {they} had even begun.
      + But {they} had not run out of names that day, only out of fingers.
  steps:
    scene: { pose: wave, mood: calm }
    simple: |
      {hero} named one kind person for each finger.
      That made five people who cared!
      + It was a whole team in one hand.
      {they} picked {adult} to talk to today.
    rich: |
      {hero} held up one hand and named someone who cared for each finger.
      The thumb was the person who said good night to {them}.
      Next came an old teacher, a kind neighbor and someone who made {them} laugh.
      + Each finger seemed to stand a bit straighter once it had a name.
      The last was {adult}, and that was who {they} picked to talk to today.
      + Any of the five would have wanted to know about {trouble}.
      [young] {they} folded them all in, snug as five people in one small boat.
      [else] {they} closed {their} hand, and it felt like a small, crowded room.
      The {feeling} was still there, but it was badly outnumbered.
  again:
    scene: { room: bedroom, pose: hold, mood: happy, prop: letter }
    simple: |
      One night, {hero} counted helpers again.
      {they} got to five and thought of more.
      {they} had to use {their} other hand!
      + It was nice to run out.
    rich: |
      One lonely evening soon after, {hero} went over {their} five again.
      Each of them was right where {they} had left them.
      Then {they} thought of the bus driver, who always waited those few extra seconds.
      + It did not seem fair to leave the driver out, or to bump anyone else.
      + {hero} considered the difficulty for a while.
      There was nothing for it but to start on the other hand.
report:
  summaries:
    - "{hero} practiced “My five helpers”: naming someone who cares for each finger of one hand, then choosing one of them to talk to."
    - "The skill was “My five helpers,” a count on the fingers of people who care, for moments when a child feels alone with a problem."
  questions:
    - "Who goes on each of your five fingers?"
    - "Which of your helpers would you go to at school, and which on a weekend?"
  tips:
    - "Trace {hero}’s hand and write a helper on each finger. It is fine to start with two or three and add more later."
    - "With {hero}’s permission, tell one of the five that they were chosen, and make sure {hero} knows how to reach them."
