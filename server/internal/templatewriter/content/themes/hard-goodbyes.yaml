young:
  titles: ["{hero} and One More Hug", "The Goodbye Window", "{hero} Gives the Push"]
  slots: { adult: Miss Lucia, feeling: sadness, trouble: saying goodbye, thought: I can’t do a whole day, step: make up a goodbye }
  recap:
    premise: "{hero} liked school, but saying goodbye each morning hurt."
    outcome: "Next morning, {hero} tried one hug and one beep, and went in."
    role: "{their} teacher"
    slots: { step: make up a short goodbye }
  problem:
    scene: { room: classroom, pose: stand, mood: sad, prop: backpack }
    simple: |
      {hero} liked school, but not the goodbye.
      “Good morning!” said {their} teacher, {adult}.
      {hero} held on to {their} grown-up’s coat.
      + It smelled like home.
    rich: |
      {hero} liked the paints at school, and the snack, and the guinea pig.
      The only bad part was the door, because that was where goodbye was.
      “Good morning, I saved you the red smock,” said {their} teacher, {adult}.
      {hero} took a good, strong hold of {their} grown-up’s coat.
      + It smelled like toast and the inside of their own front hall.
      If {they} never let go, then no one could leave.
  setback:
    scene: { room: classroom, pose: hold, mood: sad, prop: backpack }
    simple: |
      “One more hug,” said {hero}, six times.
      Each hug made it harder to stop.
      The goodbye got longer and longer.
      + Now the coat had a wet spot.
    rich: |
      “One more hug,” said {hero}, and {they} got one.
      Then {they} needed one more, and one more after that.
      {they} kept waiting for the hug that would be enough, but it did not come.
      + Other children had to squeeze around them to get to the hooks.
      By hug number six, the goodbye had stretched out like old gum.
      Now {they} {were} crying, and the hard part was still to come.
  low_point:
    scene: { room: classroom, pose: think, mood: sad }
    simple: |
      {hero}’s tummy felt like a pulled string.
      “{thought},” {they} thought.
      + Home time was so far off.
    rich: |
      It felt as if a string ran from {hero}’s tummy to that coat.
      Each time the coat moved toward the door, the string pulled tight.
      “{thought},” {they} thought.
      + There was circle and snack and outside and lunch and rest to get through.
      From here, going-home time looked as far off as {their} next birthday.
      + The guinea pig peeked out of his tube and went back in.
  attempt:
    scene: { room: classroom, pose: wave, mood: determined }
    simple: |
      {hero} made up a short goodbye.
      “One hug, one beep, and I push you out!”
      “See you after rest time,” said {their} grown-up.
      + Hug, beep, push!
    rich: |
      {hero} thought it might be better to be the boss of the goodbye.
      “We do one hug and one nose beep, and then I push you out,” {they} said.
      “And I come back after rest time,” said {their} grown-up.
      They did the hug, and they did the beep.
      + {hero} opened {their} fingers, one at a time, and the coat came loose.
      Then {they} pushed, and {their} grown-up spun out the door like a leaf.
  resolution:
    scene: { room: classroom, pose: hold, mood: happy, prop: paintbrush }
    simple: |
      {hero} cried a bit, and {adult} stayed close.
      Then {hero} painted, ate and had a rest.
      + The day went by.
      And {their} grown-up came back, right on time!
    rich: |
      {hero} still cried, and {adult} stayed with {them} at the window.
      It lasted about as long as one song.
      Then the guinea pig needed his carrot, and the red smock needed wearing.
      + The missing came back once at lunch, sat for a bit and went away.
      After rest time, {hero} was so busy that {they} did not see the coat come in.
      “One more minute,” {they} said, and went on painting.
older:
  titles: ["{hero} and the Drop-Off Lane", "As Far as the Door", "{hero} and Monday Morning"]
  slots: { adult: Mrs. Okoro, feeling: dread, trouble: leaving home, thought: Something will go wrong while I’m gone, step: go in for one class }
  recap:
    premise: "Since the break, {hero} had found it very hard to leave home for school."
    outcome: "The next morning, {adult} met {hero} at the gate, and {they} made it through one class."
    role: the school secretary
  problem:
    scene: { room: playground, pose: stand, mood: worried, prop: backpack }
    simple: |
      Since the break, {hero} found it hard to leave home.
      Today {they} got stuck at the school gate.
      {adult}, from the office, waved.
      + {hero} felt too old for this.
    rich: |
      After a week home with the flu, {hero} had found it hard to go back.
      School itself was fine, and it was the leaving that {they} could not do.
      Each morning, home seemed like something that had to be kept an eye on.
      + {they} had thought that this only happened to kids with their names in their mittens.
      On Monday {they} got as far as the gate and stopped.
      {adult}, who ran the front office, was holding the door.
  setback:
    scene: { room: playground, pose: hold, mood: worried, prop: backpack }
    simple: |
      {hero} sent a text home: “All okay?”
      The yes helped for just one minute.
      {they} sent four more, and the bell rang.
      + Now {they} {were} late, too.
    rich: |
      {hero} texted home to ask if everything was okay, and it was.
      That helped for about a minute, so {they} asked again.
      The fifth text got no answer, and {their} thumbs went cold.
      + It probably meant the shower, but {they} could think of other things.
      {they} typed, “stomach hurts, can I come home,” and stared at it.
      Going home had worked on Thursday, and had made Friday twice as hard.
  low_point:
    scene: { room: playground, pose: sit, mood: sad }
    simple: |
      {hero}’s stomach really did hurt.
      “{thought},” {they} thought.
      + Other kids just went right in.
    rich: |
      The thing was, {hero}’s stomach really did hurt.
      It felt like a fist, and it had been closing since Sunday night.
      “{thought},” {they} thought.
      + {they} could not have said what, which somehow made it worse.
      Other kids poured past, eating toast, not even looking back.
      + The last bell rang, and the yard emptied out around {them}.
  attempt:
    scene: { room: playground, pose: stand, mood: determined, prop: backpack }
    simple: |
      A whole day was too big for {hero}.
      “I can do one class,” {they} told {adult}.
      “Then come see me, and we’ll pick the next.”
      + {they} wrote home, “Going in.”
    rich: |
      {hero} could not agree to seven hours, but {they} could picture forty minutes.
      {they} erased the text and wrote, “going in, see you at three.”
      “Mornings are bad right now, so can I just think about one class?” {they} asked.
      “That’s how I do it, and come see me after,” said {adult}.
      + “If home ever needs you, it rings on my desk, and I’ll come and get you.”
      {hero} zipped the phone into {their} bag and went through the door.
  resolution:
    scene: { room: classroom, pose: sit, mood: calm }
    simple: |
      {hero} did one class, and then one more.
      {adult} made a plan with home.
      + The gate was still hard for a while.
      At three, home was right where {they} left it.
    rich: |
      {hero}’s stomach let go at some point in first period, without saying when.
      {adult} called home, and they made a plan for the mornings.
      From then on {hero} came in early to water the office fern.
      + The gate stayed hard for weeks, and Mondays were the worst.
      That first day, {they} took {their} phone out at three and found one text.
      It said, “sorry, was in the shower.”
report:
  summaries:
    - "We read a story in which {hero} found it hard to part from home in the morning. Drawing it out made it harder, and a short plan of {their} own got {them} through the door."
    - "In today’s story, {hero} was upset about {trouble} and went in to school anyway. An adult stayed close, and the feeling eased once the day began."
  questions:
    - "In the story, what made the goodbye harder, and what made it easier?"
    - "Which minute of the morning is the hardest for you?"
    - "What short goodbye could we make up and use every day?"
    - "Who or what is good to find first when you get to school?"
  tips:
    - "Keep goodbyes short, warm and the same each day. Say when you will be together again, and never slip away unseen."
    - "Show both understanding and confidence: “This is hard, and I know you can do it.” If mornings are difficult, ask the school for a greeter or a small arrival job."
